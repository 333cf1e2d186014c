import {render, screen} from '@testing-library/react-native';

import {CardSegment} from './Card';

it.each(['border-t-0', 'border-b-0'])(
  'sets %s on a middle segment, because Android mishandles a removed border width',
  className => {
    render(<CardSegment isFirst={false} isLast={false} />);

    expect(screen.root.props.className.split(' ')).toContain(className);
  },
);
