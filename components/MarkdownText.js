import MarkdownIt from 'markdown-it';
import { StyleSheet } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { useColors } from '../context/AppearanceContext';
import { spacing, typography } from '../theme';
import { oncePer } from '../utils/oncePer';
import { AppText } from './design-system';
import { httpsHost, openWebLink } from './WebLink';

// The typographer would turn "art. 5 (c)" into "art. 5 ©".
const parser = new MarkdownIt({ typographer: false });

const plainText = (node) => node.content || node.children.map(plainText).join('');

function renderLink(node) {
  const { href } = node.attributes;
  const link = httpsHost(href) && {
    role: 'link',
    tone: 'primary',
    style: styles.link,
    onPress: () => openWebLink(href),
  };
  return (
    <AppText key={node.key} {...link}>
      {plainText(node)}
    </AppText>
  );
}

const RULES = {
  link: renderLink,
  blocklink: renderLink,
  // Loading an image would tell its host who is reading, so only its description is shown.
  image: (node) => <AppText key={node.key}>{plainText(node)}</AppText>,
};

const stylesFor = oncePer((colors) => {
  const heading = { ...typography.section, marginBottom: spacing.xs, marginTop: spacing.md };
  const code = { ...typography.code, backgroundColor: colors.tints.muted, borderColor: colors.border };
  return {
    body: { ...typography.body, color: colors.text },
    paragraph: { marginBottom: 5, marginTop: 5 },
    list_item: { marginVertical: 3 },
    strong: { fontFamily: typography.strong.fontFamily, fontWeight: 'normal' },
    blockquote: { backgroundColor: colors.tints.muted, borderColor: colors.primary },
    hr: { backgroundColor: colors.border },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    code_inline: code,
    code_block: code,
    fence: code,
  };
});

export const MarkdownText = ({ text }) => (
  <Markdown markdownit={parser} rules={RULES} style={stylesFor(useColors())}>
    {text}
  </Markdown>
);

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
