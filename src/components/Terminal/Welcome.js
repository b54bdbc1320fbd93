import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

const EXAMPLE_COMMANDS = ['help', 'ls -l', 'tree -L 2', 'git status'];

/** What the terminal shows before its first command. */
export const Welcome = ({onRunCommand}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      contentContainerStyle={styles.welcome}
      keyboardShouldPersistTaps="always">
      <AppText variant="label" color="textMuted">
        {t('terminal.welcomeMessage')}
      </AppText>
      <View style={styles.examples}>
        {EXAMPLE_COMMANDS.map(commandLine => (
          <Touchable
            key={commandLine}
            label={commandLine}
            style={styles.exampleTarget}
            onPress={() => onRunCommand(commandLine)}>
            <View style={styles.example}>
              <AppText variant="code">{commandLine}</AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
};
