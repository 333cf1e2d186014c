import {createStore, type StoreApi} from 'zustand/vanilla';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?(): unknown;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OverlayState {
  toast: Toast | null;
  dialog: (ConfirmationRequest & {close(isConfirmed: boolean): void}) | null;
  /** From the bottom sheet to the top one. */
  openSheetIds: string[];
  showToast(toast: Toast): void;
  hideToast(): void;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Lists a sheet as open until the returned function is called. */
  registerSheet(sheetId: string): () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>((setState, getState) => ({
    toast: null,
    dialog: null,
    openSheetIds: [],

    showToast: toast => setState({toast}),

    hideToast: () => setState({toast: null}),

    requestConfirmation: request =>
      new Promise(resolve => {
        getState().dialog?.close(false);
        const close = (isConfirmed: boolean): void => {
          setState({dialog: null});
          resolve(isConfirmed);
        };
        setState({dialog: {...request, close}});
      }),

    registerSheet: sheetId => {
      setState(state => ({openSheetIds: [...state.openSheetIds, sheetId]}));
      return () =>
        setState(state => ({
          openSheetIds: state.openSheetIds.filter(id => id !== sheetId),
        }));
    },
  }));
}
