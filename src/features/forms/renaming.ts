import { tidyName } from '../../domain/names';
import { accept, refuse } from '../../domain/parsed';
import type { Typing } from './TypingForm';

export function renaming(
  oldName: string,
  maxLength: number,
): Omit<Typing<string>, 'save' | 'onClose'> {
  return {
    field: { label: 'Name', maxLength, selectTextOnFocus: true },
    initialText: oldName,
    saveLabel: 'Save name',
    read(text) {
      const name = tidyName(text, maxLength);
      return name ? accept(name) : refuse('Enter a name');
    },
  };
}
