export const exportRoutes = async () => {};
