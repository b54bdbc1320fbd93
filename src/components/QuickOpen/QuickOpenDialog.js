import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {ToggleChip} from 'common/Chip/Chip';
import {Dialog} from 'common/Dialog/Dialog';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {useChosenItem} from 'common/Overlay/useChosenItem';
import {LoadingState} from 'common/Progress/LoadingState';
import {SearchField} from 'common/TextField/SearchField';
import {useHardwareShortcuts} from 'hooks/useHardwareShortcuts';
import {useIsTypingInShortWindow} from 'hooks/useIsTypingInShortWindow';
import {parseQuickQuery} from 'services/quickOpen/parseQuickQuery';
import {QuickRow} from './QuickRow';
import {useStyles} from './styles';
import {useQuickItems} from './useQuickItems';

const PREFIXES_BY_MODE = {commands: '>', symbols: '@', line: ':'};

export const QuickOpenDialog = ({initialQuery, isVisible, onClose}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const listRef = useRef(null);
  // Above the keyboard in a short window, the results need the row of the modes.
  const showsModes = !useIsTypingInShortWindow();
  const {chooseItem, runChosenItem} = useChosenItem(onClose);
  const [query, setQuery] = useState(initialQuery);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const parsedQuery = parseQuickQuery(query);
  const {mode} = parsedQuery;
  const {items, isLoading, error, needsFile, retry} =
    useQuickItems(parsedQuery);

  const changeQuery = text => {
    setQuery(text);
    setSelectedIndex(0);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  };
  const moveSelection = step => {
    if (items.length > 0) {
      const index = Math.max(
        0,
        Math.min(items.length - 1, selectedIndex + step),
      );
      setSelectedIndex(index);
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: false,
      });
    }
  };
  useHardwareShortcuts(
    {
      ArrowDown: () => moveSelection(1),
      ArrowUp: () => moveSelection(-1),
      Escape: onClose,
    },
    isVisible,
  );

  const renderResults = () => {
    if (error) {
      return (
        <ErrorState
          title={t('quickOpen.listFailed')}
          error={error}
          onRetry={retry}
        />
      );
    }
    if (isLoading) {
      return <LoadingState />;
    }
    if (items.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title={t(
            needsFile ? 'quickOpen.needsFile' : `quickOpen.empty.${mode}`,
          )}
        />
      );
    }
    return (
      <FlatList
        ref={listRef}
        data={items}
        initialNumToRender={14}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.list}
        renderItem={({item, index}) => (
          <QuickRow
            item={item}
            isSelected={index === selectedIndex}
            onPress={() => chooseItem(item)}
          />
        )}
        onScrollToIndexFailed={({index, averageItemLength}) =>
          listRef.current.scrollToOffset({
            offset: index * averageItemLength,
            animated: false,
          })
        }
      />
    );
  };

  return (
    <Dialog
      isFullHeight
      width={600}
      title={t(`quickOpen.titles.${mode}`)}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runChosenItem}>
      <View style={styles.controls}>
        <SearchField
          autoFocus
          label={t('quickOpen.field')}
          placeholder={t('quickOpen.placeholder')}
          enterKeyHint="go"
          submitBehavior="submit"
          value={query}
          onChangeText={changeQuery}
          onSubmitEditing={() =>
            items[selectedIndex] && chooseItem(items[selectedIndex])
          }
        />
        {showsModes && (
          <View style={styles.modes}>
            {Object.entries(PREFIXES_BY_MODE).map(([name, prefix]) => (
              <ToggleChip
                key={name}
                label={t(`quickOpen.modes.${name}`)}
                isChecked={name === mode}
                onPress={() => changeQuery(name === mode ? '' : prefix)}
              />
            ))}
          </View>
        )}
      </View>
      {renderResults()}
    </Dialog>
  );
};
