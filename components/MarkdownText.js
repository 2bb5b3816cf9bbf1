import MarkdownIt from 'markdown-it';
import { StyleSheet, View } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { useColors } from '../context/AppearanceContext';
import { httpsHost } from '../domain/sources';
import { spacing, typography } from '../theme';
import { oncePer } from '../utils/oncePer';
import { AppText } from './design-system';
import { openWebLink } from './WebLink';

// A list takes two levels. The renderer recurses, and the parser sets no limit on emphasis within emphasis.
const MOST_LEVELS = 12;

function isTooDeep(tokens, level = 0) {
  return tokens.some(({ nesting, children }) => {
    level += nesting;
    return level > MOST_LEVELS || isTooDeep(children ?? [], level + 1);
  });
}

function showDeepTextAsWritten(state) {
  if (!isTooDeep(state.tokens)) return;
  state.tokens = [Object.assign(new state.Token('text', '', 0), { content: state.src })];
}

// The typographer would turn "art. 5 (c)" into "art. 5 ©".
const parser = new MarkdownIt({ typographer: false });
parser.core.ruler.push('depth', showDeepTextAsWritten);

const plainText = (node) => node.content || node.children.map(plainText).join('');

function renderLink(node) {
  const { href } = node.attributes;
  const link = httpsHost(href) && {
    role: 'link',
    tone: 'primary',
    onPress: () => openWebLink(href),
  };
  return (
    <AppText key={node.key} style={[styles.wrapping, link && styles.link]} {...link}>
      {plainText(node)}
    </AppText>
  );
}

// Every text sits under its screen's own title, so all its headings are of the next level.
const renderHeading = (node, children) => (
  <View key={node.key} accessible role="heading" aria-level={3} style={styles.heading}>
    {children}
  </View>
);

const forHeadings = (levels, value) => Object.fromEntries(levels.map((level) => [`heading${level}`, value]));

const RULES = {
  ...forHeadings([1, 2, 3, 4, 5, 6], renderHeading),
  link: renderLink,
  blocklink: renderLink,
  // Loading an image would tell its host who is reading, so only its description is shown.
  image: (node) => (
    <AppText key={node.key} style={styles.wrapping}>
      {plainText(node)}
    </AppText>
  ),
};

const stylesFor = oncePer((colors) => {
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
    ...forHeadings([1, 2], typography.section),
    ...forHeadings([3, 4, 5, 6], typography.strong),
    textgroup: styles.wrapping,
    // A box around part of a line would cover the lines above and below.
    code_inline: { ...code, borderWidth: 0, lineHeight: typography.body.lineHeight, padding: 0 },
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
  heading: { marginBottom: spacing.xs, marginTop: spacing.md },
  link: { textDecorationLine: 'underline' },
  // Without it a browser widens the text to its longest word, such as an address.
  wrapping: { maxWidth: '100%' },
});
