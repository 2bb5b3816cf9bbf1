import { prepareSearch } from '../domain/search/prepareSearch';
import { oncePer } from '../utils/oncePer';
import { useContent } from './useContent';

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));
const prepareOnce = oncePer((content) => prepareSearch(content, nextTurn));

/** For a vehicle search field's `onFocus`: indexes the catalog while the keyboard opens. */
export function usePrepareSearch() {
  const content = useContent();
  return () => {
    if (content) prepareOnce(content);
  };
}
