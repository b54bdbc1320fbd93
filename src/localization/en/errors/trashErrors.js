export default {
  TRASH_ITEM_MISSING: 'That item is no longer in Recently deleted.',
  TRASH_PROJECT_DELETED: 'Restore the project “{{name}}” first.',
};
