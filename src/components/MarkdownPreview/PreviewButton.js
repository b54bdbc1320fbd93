import {useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {useCommandItems} from 'hooks/useCommandItems';
import {selectShowsMarkdownPreview} from 'store/layout/layoutSelectors';

export const PreviewButton = () => {
  const showsPreview = useSelector(selectShowsMarkdownPreview);
  const item = useCommandItems()('togglePreview');
  return (
    !item.disabled && (
      <IconButton
        {...item}
        aria-expanded={showsPreview}
        icon={showsPreview ? 'eye' : 'eye-outline'}
        color={showsPreview ? 'accentText' : 'textMuted'}
      />
    )
  );
};
