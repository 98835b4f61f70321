import { useRoleCheck } from '../hooks/useStaffRole';

/** Shows `children` to administrators, and to staff with `staffRole`. The server checks it too. */
export function RoleGate({ staffRole, children }) {
  const hasRole = useRoleCheck();
  return hasRole(staffRole) ? children : null;
}
