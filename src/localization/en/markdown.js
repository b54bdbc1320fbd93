export default {
  image: 'Image',
  taskDone: 'Done',
  taskOpen: 'Not done',
};
