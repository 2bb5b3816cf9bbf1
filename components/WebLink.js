import { Linking } from 'react-native';

import { httpsHost } from '../domain/sources';
import { useSourceName } from '../hooks/useSourceName';
import { Icon, Row } from './design-system';

/** Content is data from a server, so it never opens `tel:`, `intent:` or any other kind of link. */
export function openWebLink(url) {
  if (httpsHost(url)) Linking.openURL(url).catch(() => {});
}

/** A source by its name, which can be opened when it is a web address. */
export function SourceRow({ title, source, children }) {
  const nameOf = useSourceName();
  const link = httpsHost(source) && {
    role: 'link',
    trailing: <Icon name="open-outline" />,
    onPress: () => openWebLink(source),
  };
  return (
    <Row title={title} subtitle={nameOf(source)} {...link}>
      {children}
    </Row>
  );
}
