// The guide prints these, and a test runs them.

export const EXAMPLE_PROGRAM = {
  path: 'main.js',
  code: `const prices = [4, 7, 10];
let total = 0;
for (const price of prices) {
  total += price;
}
console.log('Total:', total);
`,
  output: 'Total: 21',
  breakpointLine: 4,
};

/** A terminal session in a project that holds only the example program. */
export const EXAMPLE_SESSION = [
  {
    command: 'grep -n price main.js | head -2',
    output: '1:const prices = [4, 7, 10];\n3:for (const price of prices) {',
  },
  {command: 'mkdir notes && echo "Add tax" > notes/todo.txt', output: ''},
  {command: 'find . -type f | sort', output: './main.js\n./notes/todo.txt'},
  {command: 'run main.js', output: 'Total: 21'},
];
