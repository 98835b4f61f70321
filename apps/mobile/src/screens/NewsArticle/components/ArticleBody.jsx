import RenderHtml from '@native-html/render';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../../../theme';
import { useTagStyles } from './ArticleBody.styles';

export function ArticleBody({ html, onLinkPress }) {
  const tagStyles = useTagStyles();
  const { width } = useWindowDimensions();
  const source = useMemo(() => ({ html }), [html]);
  const renderersProps = useMemo(
    () => ({ a: { onPress: (event, url) => onLinkPress(url) } }),
    [onLinkPress],
  );

  return (
    <RenderHtml
      source={source}
      contentWidth={width - 2 * spacing.gutter}
      tagsStyles={tagStyles}
      renderersProps={renderersProps}
      enableCSSInlineProcessing={false}
    />
  );
}
