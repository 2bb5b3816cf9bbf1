import { ContentContext, DaysContext } from '../context/ContentContext';
import { usePassingDays } from '../hooks/useLegalDay';

export function ContentProvider({ content, children }) {
  const days = usePassingDays(content?.bundle.publishedAt);
  return (
    <ContentContext value={content}>
      <DaysContext value={days}>{children}</DaysContext>
    </ContentContext>
  );
}
