import { Thumbnail } from '../../ui/Thumbnail/Thumbnail';
import { useStyles } from './NewsCover.styles';

export function NewsCover({ url, style }) {
  const styles = useStyles();

  return url ? (
    <Thumbnail
      url={url}
      icon="newspaper-outline"
      contentFit="cover"
      style={[styles.cover, style]}
    />
  ) : null;
}
