import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from 'theme/useTheme';

const INDICATOR_DELAY_MS = 150;

/** Fills its parent, and shows an indicator only if loading takes long enough to notice. */
export const LoadingState = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isIndicatorVisible, setIsIndicatorVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsIndicatorVisible(true),
      INDICATOR_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isIndicatorVisible && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textMuted}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
