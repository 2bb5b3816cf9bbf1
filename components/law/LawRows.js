import { useNavigation } from '@react-navigation/native';

import { futureStartOf } from '../../domain/law/entries';
import { useContentText } from '../../hooks/useContentText';
import { Row } from '../design-system';
import { LawTags } from './LawTags';

/** A `standalone` row, as in the Rules lists, also gives the gist. `children` are further tags. */
export function RuleRow({ rule, day, standalone, showKind, children }) {
  const { textOf } = useContentText();
  const navigation = useNavigation();
  return (
    <Row
      standalone={standalone}
      title={textOf(rule, 'title')}
      subtitle={standalone && (textOf(rule, 'gist') ?? textOf(rule, 'legalRef'))}
      onPress={() => navigation.push('Rule', { id: rule.id })}
    >
      <LawTags kind={showKind && rule.kind} startsOn={futureStartOf(rule, day)} untested={rule.unsupported}>
        {children}
      </LawTags>
    </Row>
  );
}

/** `startsOn` is the day from which a fine that is still to come applies. `children` are further tags. */
export function InfractionRow({ infraction, startsOn, standalone, showKind, children }) {
  const { textOf } = useContentText();
  const navigation = useNavigation();
  return (
    <Row
      standalone={standalone}
      title={textOf(infraction, 'title')}
      subtitle={textOf(infraction, 'gist') ?? textOf(infraction, 'fineRangeText')}
      onPress={() => navigation.push('Infraction', { id: infraction.id })}
    >
      <LawTags kind={showKind && 'infraction'} severity={infraction.severity} startsOn={startsOn}>
        {children}
      </LawTags>
    </Row>
  );
}

export function GuideRow({ guide, standalone, showKind }) {
  const { textOf } = useContentText();
  const navigation = useNavigation();
  return (
    <Row
      standalone={standalone}
      title={textOf(guide, 'title')}
      subtitle={textOf(guide, 'gist')}
      onPress={() => navigation.push('Guide', { id: guide.id })}
    >
      <LawTags kind={showKind && 'guide'} />
    </Row>
  );
}
