// The server that answers the API also serves the web build.
export const apiAddress = () => window.location.origin;
