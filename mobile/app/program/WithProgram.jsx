import DetailScreen from '../../components/DetailScreen';
import Loading from '../../components/Loading';
import { useProgram } from '../../data/program';

/** Draws `children(program)` once there is one, and until then a screen with the same `heading`. */
const WithProgram = ({ heading, children }) => {
  const query = useProgram();
  if (query.data) return children(query.data);
  return (
    <DetailScreen {...heading}>
      <Loading query={query} />
    </DetailScreen>
  );
};

export default WithProgram;
