import { Children, isValidElement } from 'react';

function getTextContent(node) {
  return Children.toArray(node)
    .map((child) =>
      isValidElement(child) ? (child.props.handle ?? getTextContent(child.props.children)) : child,
    )
    .join('');
}

/**
 * The text of React `nodes` as one string, for an accessibility hint. A labelled control hides its
 * children from screen readers, which would otherwise never read a row's secondary lines.
 */
export function joinTextContent(nodes) {
  return nodes.map(getTextContent).filter(Boolean).join('. ');
}
