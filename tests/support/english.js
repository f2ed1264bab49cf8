// For tests of worded code, which is then imported with `await import()`.
import '../../tools/lib/english.js';
