import { LawDetail } from '../components/law/LawDetail';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { findById } from '../domain/catalog';
import { useContent } from '../hooks/useContent';

export default function GuideScreen({ route }) {
  const guide = findById(useContent().guides, route.params.id);
  if (!guide) return <RemovedByUpdate />;
  return <LawDetail row={guide} textField="body" relatedRows={[]} />;
}
