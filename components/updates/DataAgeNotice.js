import { useDataAge } from '../../hooks/useDataAge';
import { Notice } from '../design-system';

/** Goes beside a verdict. Says that its data is old or that the device's date looks wrong, or shows nothing. */
export function DataAgeNotice() {
  const warning = useDataAge();
  return warning && <Notice tone="warning" {...warning} />;
}
