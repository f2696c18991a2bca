import type { Observable } from '../../app/storage/observable';

const TIMEOUT_MS = 15_000;

/** Resolves with the first truthy result of selectResult. A store and a runtime are observables. */
export function waitForState<State, Result>(
  observable: Observable<State>,
  selectResult: (state: State) => Result | false | null | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const removeListener = observable.addListener(checkState);
    const timeout = setTimeout(() => {
      removeListener();
      reject(new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${String(selectResult)}`));
    }, TIMEOUT_MS);

    function checkState(): void {
      const result = selectResult(observable.getState());
      if (result) {
        removeListener();
        clearTimeout(timeout);
        resolve(result);
      }
    }

    checkState();
  });
}
