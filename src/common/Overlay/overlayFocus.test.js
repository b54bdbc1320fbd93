import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import AnimatedModal from 'react-native-modal';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {PlainTextInput} from 'common/TextField/PlainTextInput';
import {useOverlayState} from 'hooks/useOverlayState';
import {ServicesContext} from 'hooks/useServices';
import {i18n} from 'localization/i18n';
import {createKeyboardFake} from '../../../dev/fakes/createKeyboardFake';

const SampleScreen = ({commandRef}) => {
  const menu = useOverlayState();
  const dialog = useOverlayState();
  const [isFinding, setIsFinding] = useState(false);
  const items = [
    {label: 'Copy', onPress: () => {}},
    {label: 'Rename', onPress: dialog.open},
    {label: 'Find', onPress: () => setIsFinding(true)},
  ];

  return (
    <>
      <PlainTextInput ref={commandRef} label="Command" />
      {isFinding && <PlainTextInput autoFocus label="Search text" />}
      <Button label="More" onPress={menu.open} />
      <Button label="a.js" onOpenMenu={menu.open} />
      <ActionMenu
        title="Actions"
        items={items}
        isVisible={menu.isVisible}
        onClose={menu.close}
      />
      <Dialog
        title="New name"
        actions={[]}
        isVisible={dialog.isVisible}
        onClose={dialog.close}
      />
    </>
  );
};

/** `focusedNames` lists, in order, what got the focus of the screen reader or the keyboard. */
function renderScreen({isTyping = false, keyboardHeight = 0} = {}) {
  const focusedNames = [];
  const commandRef = {current: null};
  const keyboard = createKeyboardFake();
  keyboard.setHeight(keyboardHeight);
  const accessibilityInfo = {
    sendAccessibilityEvent: ({props}) =>
      focusedNames.push(props.accessibilityLabel ?? props.children),
  };
  render(
    <ServicesContext value={{nativeModules: {accessibilityInfo, keyboard}}}>
      <I18nextProvider i18n={i18n}>
        <SampleScreen commandRef={commandRef} />
      </I18nextProvider>
    </ServicesContext>,
  );
  commandRef.current.isFocused = () => isTyping;
  commandRef.current.focus = () => focusedNames.push('Command');
  return focusedNames;
}

const callModalProp = name =>
  act(() => screen.UNSAFE_getByType(AnimatedModal).props[name]());

function openMenu() {
  fireEvent.press(screen.getByLabelText('More'));
  callModalProp('onModalShow');
}

function finishClosing() {
  callModalProp('onModalHide');
  act(() => jest.runOnlyPendingTimers());
}

function dismissOverlay() {
  callModalProp('onBackButtonPress');
  finishClosing();
}

function chooseItem(label) {
  fireEvent.press(screen.getByLabelText(label));
  finishClosing();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('a screen reader moves to the title of a menu that has opened', () => {
  const focusedNames = renderScreen();

  openMenu();

  expect(focusedNames).toEqual(['Actions']);
});

test('a screen reader returns to the button that opened the menu', () => {
  const focusedNames = renderScreen();
  openMenu();

  dismissOverlay();

  expect(focusedNames).toEqual(['Actions', 'More']);
});

test('a screen reader returns to the control that was long-pressed', () => {
  const focusedNames = renderScreen();
  fireEvent(screen.getByLabelText('a.js'), 'longPress', {
    preventDefault: () => {},
  });

  dismissOverlay();

  expect(focusedNames).toEqual(['a.js']);
});

test('a dialog opened from a menu returns to the button of that menu', () => {
  const focusedNames = renderScreen();
  openMenu();
  chooseItem('Rename');
  callModalProp('onModalShow');

  dismissOverlay();

  expect(focusedNames).toEqual(['Actions', 'New name', 'More']);
});

test('a field gets the keyboard back when a menu is dismissed', () => {
  const focusedNames = renderScreen({isTyping: true, keyboardHeight: 300});
  openMenu();

  dismissOverlay();

  expect(focusedNames).toEqual(['Actions', 'Command']);
});

test('a field gets a hardware keyboard back after a menu action', () => {
  const focusedNames = renderScreen({isTyping: true});
  openMenu();

  chooseItem('Copy');

  expect(focusedNames).toEqual(['Actions', 'Command']);
});

test('the on-screen keyboard stays closed after a menu action', () => {
  const focusedNames = renderScreen({isTyping: true, keyboardHeight: 300});
  openMenu();

  chooseItem('Copy');

  expect(focusedNames).toEqual(['Actions', 'More']);
});

test('a field that a menu action shows keeps the focus', () => {
  const focusedNames = renderScreen({isTyping: true});
  openMenu();

  chooseItem('Find');

  expect(focusedNames).toEqual(['Actions']);
});
