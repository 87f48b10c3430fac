import { createStore } from 'zustand';

import { createRecordTypes } from '../../utils/storage/createRecordTypes';
import { createRepository } from '../../utils/storage/createRepository';
import { createRecordActions } from './createRecordActions';

/** Resolves to the app's store, filled from `storage` and written through to it. */
export async function createAppStore({ storage, defaultLanguage }) {
  const recordTypes = createRecordTypes(defaultLanguage);
  const emptyRecords = Object.fromEntries(
    Object.entries(recordTypes).map(([name, { emptyData }]) => [name, emptyData]),
  );
  const store = createStore(() => ({ ...emptyRecords, toast: null, actionToast: null }));

  /**
   * `toast` is `{messageKey, params?, isError?, actionKey?, onAction?, shouldFocusAction?}`, with
   * translation keys. A toast with an action is kept apart, so that "Couldn't save" and Undo can
   * both show.
   */
  const showToast = (toast) => store.setState(toast.onAction ? { actionToast: toast } : { toast });
  const hideToast = () => store.setState({ toast: null });
  const hideActionToast = () => store.setState({ actionToast: null });

  const repository = createRepository({
    storage,
    recordTypes,
    onChange: (name, data) => store.setState({ [name]: data }),
    onSaveError: () => showToast({ messageKey: 'common.saveFailed', isError: true }),
  });
  store.setState({
    actions: {
      ...createRecordActions(repository, store.getState),
      showToast,
      hideToast,
      hideActionToast,
    },
  });

  await repository.load();
  return store;
}
