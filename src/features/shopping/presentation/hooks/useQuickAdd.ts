import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {TextInput} from 'react-native';

import {listFoods} from '@/features/shelf-life/domain/food';
import type {ShelfLifeRule} from '@/features/shelf-life/domain/shelfLifeRule';

import type {ShoppingOverview} from '../../data/shoppingOverviewRepository';
import {parseShoppingText} from '../../domain/parseShoppingText';
import {shoppingInputSchema} from '../../domain/shoppingItem';
import {suggestNames} from '../../domain/suggestions';
import type {ShoppingActions} from './useShoppingActions';

export interface QuickAddOptions {
  overview: ShoppingOverview;
  rules: ShelfLifeRule[];
  onAdd: ShoppingActions['addItem'];
}

interface QuickAddState {
  inputRef: RefObject<TextInput | null>;
  /** Changes after a failed save, to remount the input with `text`. */
  inputKey: number;
  text: string;
  error: string | undefined;
  suggestions: string[];
  changeText(text: string): void;
  /** Adds the typed item. `suggestedName` replaces its name and keeps its quantity. */
  submitText(suggestedName?: string): Promise<void>;
}

/** Clears the input in place: a form reset would remount it and close the keyboard. */
export function useQuickAdd({
  overview,
  rules,
  onAdd,
}: QuickAddOptions): QuickAddState {
  const {staples, inStockItems, usedUpItems} = overview;
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [inputKey, setInputKey] = useState(0);
  const [error, setError] = useState<string>();
  const {name, quantity} = parseShoppingText(text);
  const deferredName = useDeferredValue(name);
  const foods = useMemo(() => listFoods(rules), [rules]);
  const suggestions = useMemo(() => {
    const knownNames = [...staples, ...usedUpItems, ...inStockItems].map(
      item => item.name,
    );
    return suggestNames(deferredName, knownNames, foods);
  }, [deferredName, staples, usedUpItems, inStockItems, foods]);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  async function submitText(suggestedName?: string): Promise<void> {
    inputRef.current?.focus();
    if (name === '') return;
    const result = shoppingInputSchema.safeParse({
      name: suggestedName ?? name,
      quantity,
    });
    if (!result.success) return setError(result.error.issues[0]?.message);

    // Clearing after the save would erase the start of the next item.
    inputRef.current?.clear();
    changeText('');
    if (await onAdd(result.data)) return;
    setText(text);
    setInputKey(key => key + 1);
  }

  return {inputRef, inputKey, text, error, suggestions, changeText, submitText};
}
