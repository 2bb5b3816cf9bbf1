import { ScrollPage } from '../components/design-system';
import { PlateGuide } from '../components/scan/PlateGuide';
import { ReadingEditor } from '../components/scan/ReadingEditor';
import { ReadingReview } from '../components/scan/ReadingReview';
import { useReviewStore } from '../stores/reviewStore';

export default function LabelReviewScreen() {
  const scanned = useReviewStore(({ reading }) => reading);
  return (
    <ScrollPage>
      {scanned ? <ReadingReview scanned={scanned} /> : <ReadingEditor autoFocus />}
      {!scanned && <PlateGuide />}
    </ScrollPage>
  );
}
