import LeftIcon from '@mui/icons-material/ArrowBack';
import DownIcon from '@mui/icons-material/ArrowDownward';
import RightIcon from '@mui/icons-material/ArrowForward';
import UpIcon from '@mui/icons-material/ArrowUpward';
import { EditorIconButton } from './EditorIconButton';

/** Moves the item at `index` by one step, through `onMove(index, targetIndex)`. */
export function MoveButtons({ index, itemCount, isHorizontal, disabled, onMove }) {
  return (
    <>
      <EditorIconButton
        label={isHorizontal ? 'Move left' : 'Move up'}
        icon={isHorizontal ? LeftIcon : UpIcon}
        disabled={disabled || index === 0}
        onClick={() => onMove(index, index - 1)}
      />
      <EditorIconButton
        label={isHorizontal ? 'Move right' : 'Move down'}
        icon={isHorizontal ? RightIcon : DownIcon}
        disabled={disabled || index === itemCount - 1}
        onClick={() => onMove(index, index + 1)}
      />
    </>
  );
}
