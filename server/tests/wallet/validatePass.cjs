// Reads a .pkpass archive from standard input with an independent library, and prints its pass.
const { readFileSync } = require("node:fs");
const { Template } = require("@walletpass/pass-js");

async function validatePass() {
  const template = await Template.fromBuffer(readFileSync(0));
  const pass = template.createPass();
  pass.validate();
  process.stdout.write(JSON.stringify(pass));
}

validatePass();
