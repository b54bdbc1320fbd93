import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {useCopyText} from 'hooks/useCopyText';
import {useOverlayState} from 'hooks/useOverlayState';
import {
  getCommandOutput,
  getLineText,
  getRowText,
  joinRows,
} from 'services/shell/screen/scrollbackRows';
import {linkOpenRequested} from 'store/terminal/terminalSlice';
import {findRowLink} from './findRowLink';
import {SelectTextSheet} from './SelectTextSheet';

// One native text view lays out all of its text at once.
const SELECTABLE_ROW_RADIUS = 150;

function getSelectableText(rows, row) {
  return joinRows(
    rows.filter(
      ({id, commandId}) =>
        commandId === row.commandId &&
        Math.abs(id - row.id) <= SELECTABLE_ROW_RADIUS,
    ),
  );
}

/** A row is lower than a touch target, so its menu also has the links of the rows above and below. */
function getNearbyLinksByName(rows, row) {
  return new Map(
    rows
      .filter(({id}) => Math.abs(id - row.id) <= 1)
      .map(findRowLink)
      .filter(Boolean)
      .map(link => [link.line ? `${link.path}:${link.line}` : link.path, link]),
  );
}

/** `menu` is an overlay state whose subject is `{row, anchor}`. */
export const RowMenu = ({menu, rows}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const sheet = useOverlayState();
  const {row, anchor} = menu.subject;

  const items = [
    ...[...getNearbyLinksByName(rows, row)].map(([name, link]) => ({
      label: t('terminal.open', {name}),
      icon: 'file-outline',
      onPress: () => dispatch(linkOpenRequested(link)),
    })),
    {
      label: t('terminal.copyLine'),
      icon: 'content-copy',
      onPress: () => copyText(getLineText(rows, row), t('terminal.copied')),
    },
    {
      label: t('terminal.copyOutput'),
      icon: 'text-box-multiple-outline',
      onPress: () =>
        copyText(getCommandOutput(rows, row), t('terminal.copied')),
    },
    {
      label: t('terminal.selectText'),
      icon: 'cursor-text',
      onPress: () => sheet.open(getSelectableText(rows, row)),
    },
  ];

  return (
    <>
      <ActionMenu
        title={getRowText(row).trim() || t('terminal.lineMenu')}
        items={items}
        anchor={anchor}
        isVisible={menu.isVisible}
        onClose={menu.close}
      />
      <SelectTextSheet
        text={sheet.subject}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      />
    </>
  );
};
