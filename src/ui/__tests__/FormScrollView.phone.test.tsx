import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '../FormScrollView';

/** Renders a form whose focused input spans 500 to 550 of its content. */
function renderFocusedForm() {
  const input = { top: 500, height: 50 };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onMeasured) => onMeasured(0, input.top, 300, input.height),
  } as ReturnType<typeof TextInput.State.currentlyFocusedInput>);
  render(<FormScrollView contentClassName="" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  return {
    scrollTo: jest.mocked(scrollView.instance.scrollTo).mockClear(),
    openKeyboard: () =>
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } }),
    setOffset: (y: number) =>
      fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y } } }),
    growInput(extraHeight: number) {
      input.height += extraHeight;
      fireEvent(scrollView, 'contentSizeChange');
    },
  };
}

if (Platform.OS === 'ios') {
  test('an input that the keyboard covers is scrolled into view', () => {
    const form = renderFocusedForm();
    form.openKeyboard();
    expect(form.scrollTo.mock.calls).toEqual([[{ y: 290 }]]);
  });

  test('an input that stays visible is not moved', () => {
    const form = renderFocusedForm();
    form.setOffset(400);
    form.openKeyboard();
    expect(form.scrollTo).not.toHaveBeenCalled();
  });

  test('the last line of a growing input stays visible', () => {
    const form = renderFocusedForm();
    form.openKeyboard();
    form.growInput(22);
    expect(form.scrollTo).toHaveBeenLastCalledWith({ y: 312 });
  });
} else {
  test('scrolling to the input is left to the system', () => {
    const form = renderFocusedForm();
    form.openKeyboard();
    expect(form.scrollTo).not.toHaveBeenCalled();
  });
}
