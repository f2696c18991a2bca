import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { parseSignInLink } from '../../session/signInLink';

export interface SignInLink {
  code: string;
  markHandled(): void;
}

/**
 * Returns the unhandled sign-in link that opened the app. A link is dropped while isAccepted is
 * false. Call it above the session's screens: getInitialUrl repeats its URL after a sign-out.
 */
export function useSignInLink(isAccepted: boolean): SignInLink | null {
  const { links, logger } = useServices();
  const [link, setLink] = useState<SignInLink | null>(null);
  if (link && !isAccepted) setLink(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const code = url && parseSignInLink(url);
      if (code) setLink({ code, markHandled: () => setLink(null) });
    }
    links
      .getInitialUrl()
      .then(receiveUrl, (error: unknown) => logger.logError('getInitialUrl failed', error));
    return links.addUrlListener(receiveUrl);
  }, [links, logger]);

  return link;
}

/** Calls onCode once for each link. */
export function useSignInLinkHandler(
  link: SignInLink | null,
  onCode: (code: string) => void,
): void {
  const handleCode = useEffectEvent(onCode);
  useEffect(() => {
    if (!link) return;
    link.markHandled();
    handleCode(link.code);
  }, [link]);
}
