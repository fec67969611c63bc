import { runTask } from '../services/operatorTasks.js';

export const run = async (email) => {
  const { password } = await runTask({ task: 'resetPassword', email });
  console.log(`${email} is signed out everywhere, and will be asked for a new password after signing in with: ${password}`);
};
