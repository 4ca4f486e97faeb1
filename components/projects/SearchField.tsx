import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {MAX_PROJECT_TITLE_LENGTH} from '../../models';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PAGE_PADDING,
  typography,
  useColors,
} from '../../stylesheets';
import {Icon, IconButton} from '../generic';

type SearchFieldProps = {query: string; onChange(query: string): void};

export function SearchField({query, onChange}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon icon={Search} />
      <TextInput
        role="searchbox"
        aria-label={t('projects.search.placeholder')}
        placeholder={t('projects.search.placeholder')}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxLength={MAX_PROJECT_TITLE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          label={t('projects.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: PAGE_PADDING,
    marginTop: 12,
    paddingLeft: 12,
    borderRadius: 8,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    paddingVertical: 4,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
