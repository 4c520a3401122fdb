import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const readSource = (fileName) => readFileSync(path.join(__dirname, fileName), "utf8");
const serviceFileNames = readdirSync(__dirname).filter((name) => name.endsWith("Service.js"));

test.each(serviceFileNames)("the JSDoc of %s names schemas of apiTypes.d.ts", (fileName) => {
  const declarations = readSource("apiTypes.d.ts");
  const schemaNames = readSource(fileName).match(/(?<=Schemas\[")\w+/g);

  expect(schemaNames.filter((name) => !declarations.includes(` ${name}: {`))).toEqual([]);
});
