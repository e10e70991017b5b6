/** From a tab, or from the staff home, to one of the tools that it lists. */
export const openStaffTool = async (phone, tool) => {
  if (!(await phone.find('heading', 'Staff tools').isVisible())) {
    await phone.tab('Dashboard');
    await phone.tap(/^Staff tools/);
  }
  await phone.isOn('Staff tools');
  await phone.tap(new RegExp(`^${tool}\\s`));
  await phone.seesNo('Staff tools', 'heading');
};
