import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Chooses `value` in the OptionPicker labelled `label`. */
export async function selectPickerValue(label: string, value: string) {
  if (Platform.OS === 'android') {
    fireEvent(await screen.findByLabelText(label), 'valueChange', value);
    return;
  }
  await pressButton(new RegExp(`^${label}: `));
  const picker = screen.UNSAFE_getByType(Picker);
  fireEvent(picker, 'valueChange', value);
  fireEvent(picker, 'requestClose');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Picker).length).toBe(0));
}
