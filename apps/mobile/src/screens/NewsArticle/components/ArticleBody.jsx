import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { useStyles } from './ArticleBody.styles';
import { createTableGrid } from './createTableGrid';
import { parseArticle } from './parseArticle';

const PICTURE_HEIGHT = 220;
const MIN_CELL_WIDTH = 92;
const EMPTY_CELL = { tag: 'td', blocks: [] };
const ROLES_BY_TAG = { th: 'columnheader', td: 'cell' };
const HEADING_PROPS = {
  h2: { variant: 'header', role: 'heading' },
  h3: { variant: 'cardTitle', role: 'heading' },
  th: { variant: 'label' },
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

function Picture({ src, alt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const title = alt || t('news.picture');

  return (
    <Touchable
      aria-label={title}
      onPress={() => navigation.navigate('ImageViewer', { url: src, title })}
    >
      <Thumbnail url={src} icon="image-outline" size={PICTURE_HEIGHT} style={styles.img} />
    </Touchable>
  );
}

function Table({ table, onLinkPress }) {
  const styles = useStyles();
  const grid = createTableGrid(table);
  const [viewportWidth, setViewportWidth] = useState(0);

  return (
    <ScrollView
      horizontal
      style={styles.table}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      <View role="table">
        {grid.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[styles.tr, { width: Math.max(viewportWidth, cells.length * MIN_CELL_WIDTH) }]}
          >
            {cells.map((cell, columnIndex) => (
              <Element key={columnIndex} element={cell ?? EMPTY_CELL} onLinkPress={onLinkPress} />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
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
    if (block.tag === 'img') {
      return <Picture key={index} {...block.attributes} />;
    }
    if (block.tag === 'table') {
      return <Table key={index} table={block} onLinkPress={onLinkPress} />;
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

  return (
    <View role={ROLES_BY_TAG[element.tag]} style={styles[element.tag]}>
      {element.blocks.map(renderBlock)}
    </View>
  );
}

export function ArticleBody({ html, onLinkPress }) {
  const element = useMemo(() => ({ tag: 'body', blocks: parseArticle(html) }), [html]);
  return <Element element={element} onLinkPress={onLinkPress} />;
}
