import MemberList from "../../../Components/MemberList/MemberList";
import QueryContent from "../../../Components/QueryContent/QueryContent";
import Screen from "../../../Components/Screen/Screen";

/** A screen whose body is the searchable member list, or the state of the query behind it. */
export default function MemberListScreen({ header, query, members, renderMember }) {
  const status = <QueryContent query={query} />;

  return (
    <Screen header={header} scroll={!query.data}>
      {query.data ? (
        <MemberList
          members={members}
          renderMember={renderMember}
          header={status}
          refreshing={query.isRefreshing}
          onRefresh={query.refresh}
        />
      ) : (
        status
      )}
    </Screen>
  );
}
