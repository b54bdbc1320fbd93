import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {fileOpenRequested} from 'store/tabs/tabsSlice';

const MAX_LOCATION_COUNT = 30;

/** Lists the latest locations that wrote `lines`: full-size targets for the links of the rows. */
export const SourceMenu = ({lines, ...menuProps}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const linesByLabel = new Map(
    lines
      .filter(({path}) => path !== null)
      .map(line => [`${line.path}:${line.line}`, line]),
  );
  const items = [...linesByLabel]
    .slice(-MAX_LOCATION_COUNT)
    .map(([label, {path, line}]) => ({
      label,
      icon: 'file-outline',
      onPress: () => dispatch(fileOpenRequested({path, line})),
    }));

  return (
    <ActionMenu title={t('run.goToSource')} items={items} {...menuProps} />
  );
};
