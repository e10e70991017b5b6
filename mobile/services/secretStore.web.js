// A browser has no secure store. The server's content policy keeps other scripts off the page.
export const secretStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
