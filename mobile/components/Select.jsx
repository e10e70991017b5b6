import { searchFor } from '@fitness-benchmark-tracker/rules';
import { createContext, use, useMemo, useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { corner, space, TOUCH_SIZE } from '../constants/theme';
import { themedStyles, useTheme } from '../context/ThemeContext';
import { nameModal } from '../utils/nameModal';
import AppText from './AppText';
import FieldNote from './FieldNote';
import Fill from './Fill';
import Icon from './Icon';
import PickerButton from './PickerButton';
import TextField from './TextField';
import Touchable from './Touchable';
import { useDropdownModal } from './useDropdownModal';

// React Native has no listbox role.
const LIST_ROLE = Platform.OS === 'web' ? 'listbox' : 'list';

const CLEAR_OF_SYSTEM_BARS = 64;
const UNSEEN_TEXT = { 'aria-hidden': true };

const ChoiceContext = createContext(null);

// The library's own trigger and rows have no roles, so it only places and scrolls the list.
const Option = ({ item, onLayout }) => {
  const styles = useStyles();
  const { value, choose, label } = use(ChoiceContext);
  return (
    <Touchable
      ref={nameModal(label)}
      role="option"
      aria-selected={item.value === value}
      style={styles.option}
      onLayout={onLayout}
      onPress={() => choose(item.value)}
    >
      <Fill>
        <AppText kind="headline">{item.label}</AppText>
        {item.detail && (
          <AppText kind="note" tone="secondary">
            {item.detail}
          </AppText>
        )}
      </Fill>
      {item.value === value && <Icon name="check" />}
    </Touchable>
  );
};

/** A dropdown of `options`, each `{ value, label, detail }`. `searchLabel` adds a search box. */
const Select = ({ label, options, value, placeholder, searchLabel, problem, checks, onChange }) => {
  const styles = useStyles();
  const theme = useTheme();
  const { isOpen, show, hide, onKeyDown, dropdownProps } = useDropdownModal();
  const [isInline, setInline] = useState(false);
  const [query, setQuery] = useState('');

  const matching = useMemo(() => {
    const matches = searchFor(query);
    return options.filter((option) => matches(option.label, option.detail));
  }, [options, query]);

  // VoiceOver takes the library's whole modal for one element, so there the list opens in place.
  const open = async () => {
    setQuery('');
    if (Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled()))
      setInline(!isInline);
    else show();
  };

  const choose = (chosen) => {
    setInline(false);
    hide();
    onChange(chosen);
  };

  const searchBox = () => (
    <View style={styles.search}>
      <TextField
        autoFocus
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        hint={matching.length === 0 ? 'Nothing matches. Try fewer letters.' : undefined}
      />
    </View>
  );

  return (
    <View style={styles.select}>
      <View onKeyDown={onKeyDown}>
        <PickerButton
          label={label}
          text={options.find((option) => option.value === value)?.label}
          placeholder={placeholder}
          isOpen={isOpen || isInline}
          onPress={open}
        />
        <ChoiceContext value={{ value, choose, label }}>
          {isInline && searchLabel && searchBox()}
          {isInline && matching.map((item) => <Option key={item.value} item={item} />)}
          <Dropdown
            {...dropdownProps}
            value={value}
            data={matching}
            labelField="label"
            valueField="value"
            placeholder=""
            selectedTextProps={UNSEEN_TEXT}
            accessibilityLabel={isOpen ? label : undefined}
            mode="modal"
            inverted={false}
            autoScroll={!searchLabel}
            dropdownPosition="bottom"
            search={Boolean(searchLabel)}
            renderInputSearch={searchBox}
            renderRightIcon={() => null}
            flatListProps={{
              role: matching.length > 0 ? LIST_ROLE : 'group',
              accessibilityLabel: label,
              CellRendererComponent: Option,
              // To open at the chosen row, the list must have drawn it.
              initialNumToRender: searchLabel ? 20 : options.length,
            }}
            backgroundColor={theme.backdrop}
            style={styles.unseenTrigger}
            containerStyle={[styles.list, searchLabel ? styles.clearOfKeyboard : styles.nearThumb]}
          />
        </ChoiceContext>
      </View>
      <FieldNote problem={problem} checks={checks} />
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  select: { gap: space.s },
  unseenTrigger: { height: 0, overflow: 'hidden', visibility: 'hidden' },
  // Placed here: on screens that it takes for a tablet's, the library hangs the list under its
  // field, however little room is left there.
  list: {
    position: 'absolute',
    maxHeight: 420,
    borderWidth: 0,
    borderRadius: corner.l,
    overflow: 'hidden',
    backgroundColor: theme.card,
  },
  clearOfKeyboard: { top: CLEAR_OF_SYSTEM_BARS },
  nearThumb: { bottom: CLEAR_OF_SYSTEM_BARS },
  search: { padding: space.l, paddingBottom: space.s },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE + space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
}));

export default Select;
