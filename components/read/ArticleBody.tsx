import { useMemo, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { getTextStyle } from '@/components/kit/AppText';
import { useTheme, type Theme } from '@/components/kit/theme';
import { RADII } from '@/constants/metrics';
import { FONT_FAMILIES } from '@/constants/typography';
import { openExternalUrl } from '@/store/links';

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <Text key={node.key} role="heading" aria-level={2} style={styles[node.type]}>
    {children}
  </Text>
);

/** Any link that is not https stays inert text. */
const renderLink: RenderFunction = (node, children) => {
  const url: string = node.attributes.href;
  if (!url.startsWith('https://')) return <Text key={node.key}>{children}</Text>;
  return (
    <Text key={node.key} role="link" onPress={() => openExternalUrl(url)}>
      {children}
    </Text>
  );
};

const RENDER_RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  link: renderLink,
  blocklink: renderLink,
  // Loading a remote image would tell its host what the person is reading.
  image: () => null,
};

function createMarkdownStyles(theme: Theme): Record<string, TextStyle> {
  const { accents, line } = theme.palette;
  const heading = { ...getTextStyle(theme, { variant: 'heading' }), marginTop: 16, marginBottom: 8 };
  return {
    body: getTextStyle(theme, { variant: 'reading' }),
    paragraph: { marginTop: 0, marginBottom: 16 },
    heading1: heading,
    heading2: heading,
    heading3: { ...heading, ...getTextStyle(theme, { variant: 'section' }) },
    strong: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    link: { color: accents.action.color },
    list_item: { marginBottom: 8 },
    hr: { backgroundColor: line, marginVertical: 16 },
    blockquote: {
      backgroundColor: accents.action.wash,
      borderColor: accents.action.color,
      borderRadius: RADII.note,
      marginLeft: 0,
      marginBottom: 16,
      paddingHorizontal: 16,
      paddingTop: 16,
    },
  };
}

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  const theme = useTheme();
  const styles = useMemo(() => createMarkdownStyles(theme), [theme]);
  return (
    <Markdown rules={RENDER_RULES} style={styles}>
      {markdown}
    </Markdown>
  );
}
