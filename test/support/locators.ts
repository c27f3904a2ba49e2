export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
