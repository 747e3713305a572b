// Stands in for CSS imports, which only Metro can compile.
export {};
