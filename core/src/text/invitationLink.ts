export interface InvitationLink {
  token: string;
  serverAddress: string;
}

const WEB_LINK = /(https?:\/\/[^\s<>"]+?)\/join\/([\w-]+)/i;
const APP_LINK = /cemeteryrecords:\/\/\/?join\/([\w-]+)\?server=(https?[\w%.:/~-]*\w)/i;

/** The link that opens the installed app. */
export function appLinkOf({ token, serverAddress }: InvitationLink): string {
  return `cemeteryrecords://join/${token}?server=${encodeURIComponent(serverAddress)}`;
}

function decoded(address: string): string | null {
  try {
    return decodeURIComponent(address);
  } catch {
    return null;
  }
}

/** Finds the link in what was pasted, which may be the whole message. */
export function readInvitationLink(pasted: string): InvitationLink | null {
  const inApp = APP_LINK.exec(pasted);
  const onWeb = WEB_LINK.exec(pasted);
  const token = inApp?.[1] ?? onWeb?.[2];
  const serverAddress = inApp?.[2] ? decoded(inApp[2]) : onWeb?.[1];
  return token && serverAddress ? { token, serverAddress } : null;
}
