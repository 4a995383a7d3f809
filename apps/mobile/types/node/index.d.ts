// A library whose types ask for Node's gets this empty file, because a phone has none of Node's globals.
export {};
