import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

import {runNodeScript} from './runNodeScript';

/** Matches `Button.tsx` and not `Button.test.tsx`. */
const SOURCE_FILE_PATTERN = /(?<!\.test)\.tsx?$/;

/** Matches `className`, `fillClass` and `ROW_CLASSES`. */
const CLASS_DECLARATION_PATTERN = /class(name|es)?$/i;

function declaresClasses(node: ts.Node): boolean {
  const {name} = node as ts.NamedDeclaration;
  return (
    name !== undefined &&
    ts.isIdentifier(name) &&
    CLASS_DECLARATION_PATTERN.test(name.text)
  );
}

/** Lists the words of the strings inside a prop, variable or function whose name ends in "class". */
export function listUsedClassNames(sourceText: string): string[] {
  const classNames: string[] = [];

  function visitNode(node: ts.Node, isInDeclaration: boolean): void {
    if (
      isInDeclaration &&
      (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
    ) {
      classNames.push(...node.text.split(' ').filter(word => word !== ''));
    }
    node.forEachChild(child => {
      const isCondition =
        ts.isConditionalExpression(node) && child === node.condition;
      const isKey = ts.isPropertyAssignment(node) && child === node.name;
      if (isCondition || isKey) return;
      visitNode(child, isInDeclaration || declaresClasses(node));
    });
  }

  visitNode(
    ts.createSourceFile('source.tsx', sourceText, ts.ScriptTarget.Latest),
    false,
  );
  return classNames;
}

/** Lists the classes of `css` for which NativeWind produces at least one native style. */
export function listNativeClassNames(css: string): string[] {
  const {rules = {}} = cssToReactNativeRuntime(css);
  // The compiled format abbreviates normal rules as `n` and declarations as `d`.
  return Object.entries(rules)
    .filter(([, ruleSet]) => ruleSet.n?.some(rule => rule.d?.length))
    .map(([className]) => className);
}

/** NativeWind ignores a class that it cannot compile, although the browser preview may apply it. */
export function checkClassNames(): string[] {
  const css = runNodeScript(
    'tailwindcss/lib/cli.js',
    ['--input', 'src/theme/global.css'],
    {NATIVEWIND_OS: 'ios'},
  );
  const nativeClassNames = listNativeClassNames(css);

  return readdirSync('src', {recursive: true, encoding: 'utf8'})
    .filter(fileName => SOURCE_FILE_PATTERN.test(fileName))
    .map(fileName => path.join('src', fileName))
    .flatMap(filePath =>
      listUsedClassNames(readFileSync(filePath, 'utf8'))
        .filter(className => !nativeClassNames.includes(className))
        .map(
          className =>
            `${filePath} uses ${className}, which has no native style`,
        ),
    );
}
