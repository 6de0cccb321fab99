export { createMemoryReminders as platformReminders } from './memory';
