const STORAGE_KEY = 'subweld-preview-host'

// The app's routes own the URL, so the parameters move to storage, where a reload finds them.
if (new URLSearchParams(location.search).has('token')) {
  localStorage.setItem(STORAGE_KEY, location.search)
  history.replaceState(null, '', location.pathname)
}

const addressParameters = new URLSearchParams(localStorage.getItem(STORAGE_KEY) ?? '')

export const hasHostAddress = addressParameters.has('token')

/** Returns a URL on the host server that `npm run dev` started, with its token. */
export function getHostUrl(pathname: string, parameters: Record<string, string> = {}): string {
  const query = new URLSearchParams({ ...parameters, token: addressParameters.get('token') ?? '' })
  return `http://127.0.0.1:${addressParameters.get('hostPort')}${pathname}?${query}`
}
