// Metro bundles a style sheet for the web.
declare module '*.css';
