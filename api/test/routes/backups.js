export default {
  'GET /admin/backups': { rights: ['admin.settings'], outsider: 403, request: () => ['/admin/backups'] },
};
