import { useTranslation } from 'react-i18next';
import { formatProductName } from '../../../utils/productNames';
import { AppText } from '../../ui/AppText/AppText';
import { SparePartRow } from '../SparePartRow/SparePartRow';

// With longer names, two lines have room for one product only.
const MAX_LENGTH_OF_TWO_NAMES = 30;

/** A part with its first product, which is the one that matched the query. */
export function SparePartResult({ part }) {
  const { t } = useTranslation();
  const twoNames = part.fitsProducts.slice(0, 2).map(formatProductName);
  const names = twoNames.join('').length > MAX_LENGTH_OF_TWO_NAMES ? [twoNames[0]] : twoNames;
  const count = part.fitsProductCount - names.length;

  return (
    <SparePartRow part={part}>
      {names.length > 0 && (
        <AppText variant="metadata" numberOfLines={2}>
          {t(count > 0 ? 'search.fitsMore' : 'search.fits', { names: names.join(', '), count })}
        </AppText>
      )}
    </SparePartRow>
  );
}
