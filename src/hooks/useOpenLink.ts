import {usePlatform} from '../context/platform.context';
import {useShowToast} from '../context/toast.context';

/**
 * Returns a function that opens an https URL and refuses any other scheme.
 * A bottom sheet passes `onFailure`, because it would cover the default toast.
 */
export function useOpenLink(onFailure?: () => void): (url: string) => void {
  const {openUrl} = usePlatform();
  const showToast = useShowToast();

  function showFailureToast(): void {
    showToast({text: "Couldn't open that link.", isError: true});
  }

  const showFailure = onFailure ?? showFailureToast;
  return function openLink(url) {
    if (url.startsWith('https://')) {
      openUrl(url).catch(showFailure);
    } else {
      showFailure();
    }
  };
}
