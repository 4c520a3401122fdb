import Badge from "../../Components/Badge/Badge";
import Dialog from "../../Components/Dialog/Dialog";
import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import MemberRow from "../../Components/MemberRow/MemberRow";
import QueryContent from "../../Components/QueryContent/QueryContent";
import RowGroup from "../../Components/RowGroup/RowGroup";
import Screen from "../../Components/Screen/Screen";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { useGroupReports } from "../../Hooks/Groups/useGroupQueries";
import { useReportActions } from "../../Hooks/Moderation/useReportActions";
import { removeBlankLines } from "../../Utils/text";
import { withGroup } from "../Shared/withGroup";
import ReportCard, { formatReportSummary } from "./ReportCard";

const BADGE_PROPS_BY_STATE = {
  dismissed: { label: "Dismissed", tone: "neutral" },
  resolved: { label: "Resolved", tone: "success" },
};

function Reports({ navigation, group }) {
  const query = useGroupReports(group.id);
  const { dialogProps, ...actions } = useReportActions(group.id);

  function renderReports({ items }) {
    const openReports = items.filter(({ state }) => state === "open");
    const closedReports = items.filter(({ state }) => state !== "open");

    return (
      <>
        {openReports.map((report) => (
          <ReportCard key={report.id} report={report} actions={actions} />
        ))}
        {openReports.length === 0 && (
          <EmptyState
            compact={closedReports.length > 0}
            icon="shield-check-outline"
            title="Nothing to review"
            message="When a member reports a gift, a request or a person, it shows here."
          />
        )}
        {closedReports.length > 0 && (
          <>
            <SectionTitle title="Earlier" />
            <RowGroup>
              {closedReports.map((report) => (
                <MemberRow
                  key={report.id}
                  member={report.reportedUser}
                  description={[
                    formatReportSummary(report),
                    report.reason && `“${removeBlankLines(report.reason)}”`,
                  ]
                    .filter(Boolean)
                    .join("\n")}
                  trailing={<Badge {...BADGE_PROPS_BY_STATE[report.state]} />}
                  onPress={() =>
                    navigation.navigate("Member", {
                      groupId: group.id,
                      userId: report.reportedUser.id,
                    })
                  }
                />
              ))}
            </RowGroup>
          </>
        )}
      </>
    );
  }

  return (
    <Screen
      header={<Header title="Reports" subtitle={group.name} onBack={navigation.goBack} />}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
    >
      <QueryContent query={query} skeleton={<SkeletonList count={2} />}>
        {renderReports}
      </QueryContent>
      <Dialog {...dialogProps} />
    </Screen>
  );
}

export default withGroup(Reports);
