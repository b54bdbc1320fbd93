import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useServices} from 'hooks/useServices';
import {getErrorMessage} from 'localization/i18n';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {selectIsRunPaused} from 'store/run/runSelectors';
import {useTheme} from 'theme/useTheme';
import {useStyles} from '../styles';
import {ValueText} from '../ValueText';

const BASE_INDENT = 12;
const INDENT_PER_LEVEL = 12;
const MAX_INDENT_DEPTH = 8;

const getIndentStyle = depth => ({
  paddingLeft:
    BASE_INDENT + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_PER_LEVEL,
});

/** Fetches the properties of `variable`, again at each pause, since references last for one pause. */
const PropertyList = ({variable, depth}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {loadRunner} = useServices();
  const projectId = useSelector(selectOpenProjectId);
  const {value: properties, error} = useAsyncValue(
    useCallback(
      async () =>
        (await loadRunner()).getProperties(projectId, variable.reference),
      [loadRunner, projectId, variable],
    ),
  );

  if (error || properties?.length === 0) {
    return (
      <AppText
        variant="label"
        color="textMuted"
        style={[styles.variableRow, getIndentStyle(depth + 2)]}>
        {error ? getErrorMessage(error) : t('run.noProperties')}
      </AppText>
    );
  }
  return properties?.map((property, index) => (
    <VariableTree
      key={`${index} ${property.name}`}
      variable={property}
      depth={depth}
    />
  ));
};

/** A variable, and its properties once expanded. */
export const VariableTree = ({variable, depth = 0, isError = false}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const isPaused = useSelector(selectIsRunPaused);
  const [wasExpanded, setWasExpanded] = useState(false);
  const {name, preview, reference, isRemainder} = variable;
  const isExpandable = reference !== null && !isError;
  const isExpanded = wasExpanded && isExpandable;
  const rowStyle = [styles.variableRow, getIndentStyle(depth)];

  // The next page of a long list takes the place of its "more" row.
  const properties = isExpanded && isPaused && (
    <PropertyList variable={variable} depth={isRemainder ? depth : depth + 1} />
  );
  if (isRemainder && isExpanded) {
    return properties;
  }

  const text = (
    <AppText
      variant="code"
      selectable={!isExpandable}
      numberOfLines={isExpandable ? 1 : 0}
      color={isError ? 'danger' : 'text'}
      style={styles.fill}>
      <Text style={{color: colors.syntax.property}}>{name}</Text>
      <Text style={{color: colors.textMuted}}>{isRemainder ? ' ' : ' = '}</Text>
      {isError ? preview : <ValueText text={preview} />}
    </AppText>
  );
  if (!isExpandable) {
    return (
      <View style={rowStyle}>
        <View style={styles.chevron} />
        {text}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        style={rowStyle}
        onPress={() => setWasExpanded(!isExpanded)}>
        <Icon
          name={isExpanded ? 'chevron-down' : 'chevron-right'}
          size={16}
          style={styles.chevron}
        />
        {text}
      </Touchable>
      {properties}
    </>
  );
};
