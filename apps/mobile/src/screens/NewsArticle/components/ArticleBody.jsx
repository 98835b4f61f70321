import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useStyles } from './ArticleBody.styles';
import { parseArticle } from './parseArticle';

const HEADING_PROPS = {
  h2: { variant: 'header', role: 'heading' },
  h3: { variant: 'cardTitle', role: 'heading' },
};

function Span({ span: { text, tags, url }, onLinkPress }) {
  const styles = useStyles();
  if (tags.length === 0) {
    return text;
  }
  const linkProps = url && { role: 'link', onPress: () => onLinkPress(url) };
  return (
    <Text style={tags.map((tag) => styles[tag])} {...linkProps}>
      {text}
    </Text>
  );
}

function getListMarker({ tag, attributes }, index) {
  return tag === 'ol' ? `${(Number(attributes.start) || 1) + index}.` : '•';
}

function Element({ element, onLinkPress }) {
  const styles = useStyles();

  function renderBlock(block, index) {
    if (block.spans) {
      return (
        <AppText key={index} selectable {...HEADING_PROPS[element.tag]}>
          {block.spans.map((span, spanIndex) => (
            <Span key={spanIndex} span={span} onLinkPress={onLinkPress} />
          ))}
        </AppText>
      );
    }
    if (block.tag === 'li') {
      return (
        <View key={index} style={styles.listRow}>
          <AppText style={styles.listMarker}>{getListMarker(element, index)}</AppText>
          <Element element={block} onLinkPress={onLinkPress} />
        </View>
      );
    }
    return <Element key={index} element={block} onLinkPress={onLinkPress} />;
  }

  return <View style={styles[element.tag]}>{element.blocks.map(renderBlock)}</View>;
}

export function ArticleBody({ html, onLinkPress }) {
  const element = useMemo(() => ({ tag: 'body', blocks: parseArticle(html) }), [html]);
  return <Element element={element} onLinkPress={onLinkPress} />;
}
