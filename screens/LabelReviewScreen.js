import { ScrollPage } from '../components/design-system';
import { PlateGuide } from '../components/scan/PlateGuide';
import { ReadingEditor } from '../components/scan/ReadingEditor';

export default function LabelReviewScreen({ route }) {
  const { reading } = route.params;
  return (
    <ScrollPage>
      <ReadingEditor scanned={reading} autoFocus={!reading} />
      {!reading && <PlateGuide />}
    </ScrollPage>
  );
}
